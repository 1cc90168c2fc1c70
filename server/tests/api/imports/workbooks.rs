use std::io::{Cursor, Write};

use zip::ZipWriter;
use zip::write::SimpleFileOptions;

use super::support::*;
use crate::media::build_jpeg;
use crate::support::*;

const PACKAGE_RELATIONSHIPS: &str = r#"<Relationships><Relationship Id="rId1"
    Type="http://schemas.openxmlformats.org/officeDocument/2006/relationships/officeDocument"
    Target="xl/workbook.xml"/></Relationships>"#;
const WORKBOOK: &str = r#"<workbook
    xmlns:r="http://schemas.openxmlformats.org/officeDocument/2006/relationships"><sheets>
    <sheet name="Lists" sheetId="1" state="hidden" r:id="lists"/>
    <sheet name="Calls" sheetId="2" r:id="calls"/>
    <sheet name="Totals" sheetId="3" r:id="totals"/></sheets></workbook>"#;
/// Style 1 is a date and style 2 is a time.
const STYLES: &str = r#"<styleSheet><cellXfs>
    <xf numFmtId="0"/><xf numFmtId="14"/><xf numFmtId="20"/></cellXfs></styleSheet>"#;
const LIST_ROWS: &str = r#"<row r="1"><c r="A1"><v>1</v></c></row>"#;
const CALL_ROWS: &str = r#"
    <row r="1"><c r="A1" t="str"><v>Call log</v></c></row>
    <row r="3"><c r="B3" t="str"><v>Run</v></c><c r="C3" t="str"><v>Date</v></c>
        <c r="E3" t="str"><v>Time</v></c></row>
    <row r="4"><c r="B4"><v>26001</v></c><c r="C4" s="1"><v>46082</v></c>
        <c r="E4" s="2"><v>0.60416666666666663</v></c></row>
    <row r="6"><c r="B6"><v>26002</v></c><c r="C6" t="e"><v>#REF!</v></c></row>"#;

fn build_workbook(styles: &str, call_rows: &str) -> Vec<u8> {
    let build_sheet = |rows| format!("<worksheet><sheetData>{rows}</sheetData></worksheet>");
    let relationships = ["lists", "calls", "totals"].map(|id| {
        let kind = "http://schemas.openxmlformats.org/officeDocument/2006/relationships/worksheet";
        format!(r#"<Relationship Id="{id}" Type="{kind}" Target="worksheets/{id}.xml"/>"#)
    });
    let relationships = format!("<Relationships>{}</Relationships>", relationships.concat());
    let mut archive = ZipWriter::new(Cursor::new(Vec::new()));
    for (path, content) in [
        ("_rels/.rels", PACKAGE_RELATIONSHIPS),
        ("xl/workbook.xml", WORKBOOK),
        ("xl/_rels/workbook.xml.rels", &relationships),
        ("xl/styles.xml", styles),
        ("xl/sharedStrings.xml", &format!("<sst><si><t>{}</t></si></sst>", "a".repeat(32_000))),
        ("xl/worksheets/lists.xml", &build_sheet(LIST_ROWS)),
        ("xl/worksheets/calls.xml", &build_sheet(call_rows)),
        ("xl/worksheets/totals.xml", &build_sheet(LIST_ROWS)),
    ] {
        archive.start_file(path, SimpleFileOptions::default()).unwrap();
        archive.write_all(content.as_bytes()).unwrap();
    }
    archive.start_file("xl/media/image1.jpeg", SimpleFileOptions::default()).unwrap();
    archive.write_all(&build_jpeg(32, 24)).unwrap();
    archive.finish().unwrap().into_inner()
}

#[tokio::test]
async fn typed_cells_of_the_first_visible_sheet_are_read() {
    let (_app, admin) = TestApp::start_with_admin().await;

    let preview = admin.preview_file("incident", build_workbook(STYLES, CALL_ROWS)).await;

    let values = &preview["sampleRecords"][0]["values"];
    assert_eq!([&values["externalNumber"], &values["openedAt"]], ["26001", "2026-03-01T20:30:00Z"]);
    assert_eq!(list_errors(&preview), json!([[6, "Date", "invalid_date"]]));
}

#[tokio::test]
async fn further_visible_sheets_are_counted() {
    let (_app, admin) = TestApp::start_with_admin().await;

    let preview = admin.preview_file("incident", build_workbook(STYLES, CALL_ROWS)).await;

    assert_eq!(preview["unreadSheetCount"], 1);
}

#[tokio::test]
async fn workbook_that_expands_past_a_limit_is_refused_with_that_limit() {
    let (_app, admin) = TestApp::start_with_admin().await;
    let text = "a".repeat(600_000);
    let cases = [
        (STYLES, r#"<c t="s"><v>0</v></c>"#.repeat(40), "1048576 bytes in row 1"),
        (STYLES, format!("<c><v>{text}</c>{text}</v></c>"), "1048576 bytes in one cell"),
        (STYLES, "<element>".repeat(40_000), "262144 bytes of nested element names"),
        (STYLES, "<sheet/>".repeat(1000), "1000 sheets"),
        (&format!(r#"<numFmt formatCode="{text}"/>"#), String::new(), "1024 bytes in one style"),
    ];

    for (styles, rows, limit) in cases {
        let response = admin.post_import("incident", build_workbook(styles, &rows)).await;

        assert_eq!(response.body["detail"], format!("file must not exceed {limit}"));
    }
}
