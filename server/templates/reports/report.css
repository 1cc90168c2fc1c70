.watermark {
  position: fixed;
  top: 40%;
  left: 0;
  width: 100%;
  color: rgb(0 0 0 / 9%);
  font-size: 68pt;
  font-weight: 700;
  text-align: center;
  white-space: nowrap;
  transform: rotate(-30deg);
}

.prominent {
  font-size: 12pt;
  font-weight: 700;
  line-height: 1.2;
}

.personnel {
  padding: 0;
  columns: 2;
  column-gap: 8pt;
  list-style: none;
}

.personnel li,
.approval {
  break-inside: avoid;
}

.fields + .fields {
  margin-top: 8pt;
}
