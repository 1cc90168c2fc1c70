@page {
  size: letter;
  margin: 0.7in 0.75in 0.8in;
  color: #555;
  font: 8pt Helvetica, Roboto, Arial, sans-serif;

  @bottom-right {
    content: 'Page ' counter(page) ' of ' counter(pages);
  }
}

* {
  box-sizing: border-box;
  margin: 0;
}

body {
  color: #111;
  background: #fff;
  font: 10pt/1.45 'Helvetica Neue', Helvetica, Roboto, Arial, sans-serif;
  overflow-wrap: anywhere;
}

header {
  display: flex;
  align-items: flex-end;
  justify-content: space-between;
  gap: 24pt;
  margin-bottom: 14pt;
  padding-bottom: 8pt;
  border-bottom: 2pt solid #111;
}

header > div {
  flex: none;
  max-width: 50%;
  text-align: right;
}

.department,
.reference {
  font-size: 16pt;
  font-weight: 700;
  line-height: 1.2;
}

h1,
h2 {
  font-size: 9.5pt;
  letter-spacing: 0.06em;
  text-transform: uppercase;
}

h2 {
  margin-bottom: 6pt;
  padding-bottom: 2pt;
  border-bottom: 0.75pt solid #111;
  break-after: avoid;
}

section {
  margin-top: 16pt;
}

dt,
th,
figcaption,
footer,
.signatures {
  color: #555;
  font-size: 8pt;
  font-weight: 400;
}

.fields {
  display: grid;
  grid-template-columns: repeat(4, 1fr);
  gap: 8pt;
  break-inside: avoid;
}

.wide {
  grid-column: span 2;
}

table {
  width: 100%;
  border-collapse: collapse;
}

tr,
figure {
  break-inside: avoid;
}

th,
td {
  padding: 3pt 8pt 3pt 0;
  border-bottom: 0.5pt solid #ccc;
  text-align: left;
  vertical-align: top;
}

.number {
  font-variant-numeric: tabular-nums;
  text-align: right;
  white-space: nowrap;
}

.text {
  white-space: pre-wrap;
}

.muted {
  color: #555;
}

.notice {
  margin: 10pt 0;
  padding: 6pt 10pt;
  border: 1pt solid #111;
}

.photos {
  display: grid;
  grid-template-columns: repeat(2, minmax(0, 1fr));
  gap: 10pt 14pt;
}

.photos img {
  display: block;
  width: 100%;
  height: 2.55in;
  margin-bottom: 2pt;
  border: 0.5pt solid #ccc;
  object-fit: contain;
}

.signatures {
  display: flex;
  gap: 14pt;
  padding-top: 34pt;
  break-inside: avoid;
}

.signatures > div {
  flex: 1;
  padding-top: 2pt;
  border-top: 0.5pt solid #111;
}

footer {
  margin-top: 16pt;
  break-before: avoid;
}

@media screen {
  body {
    max-width: 7.5in;
    margin: auto;
    padding: 0.25in;
  }
}
