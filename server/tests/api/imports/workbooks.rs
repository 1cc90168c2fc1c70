use std::io::{Cursor, Write};

use zip::ZipWriter;
use zip::write::SimpleFileOptions;

use super::support::*;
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

fn build_workbook() -> Vec<u8> {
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
        ("xl/styles.xml", STYLES),
        ("xl/worksheets/lists.xml", &build_sheet(LIST_ROWS)),
        ("xl/worksheets/calls.xml", &build_sheet(CALL_ROWS)),
        ("xl/worksheets/totals.xml", &build_sheet(LIST_ROWS)),
    ] {
        archive.start_file(path, SimpleFileOptions::default()).unwrap();
        archive.write_all(content.as_bytes()).unwrap();
    }
    archive.finish().unwrap().into_inner()
}

#[tokio::test]
async fn typed_cells_of_the_first_visible_sheet_are_read() {
    let (_app, admin) = TestApp::start_with_admin().await;

    let preview = admin.preview_file("incident", build_workbook()).await;

    let values = &preview["sampleRecords"][0]["values"];
    assert_eq!([&values["externalNumber"], &values["openedAt"]], ["26001", "2026-03-01T20:30:00Z"]);
    assert_eq!(list_errors(&preview), json!([[6, "Date", "invalid_date"]]));
}

#[tokio::test]
async fn further_visible_sheets_are_counted() {
    let (_app, admin) = TestApp::start_with_admin().await;

    let preview = admin.preview_file("incident", build_workbook()).await;

    assert_eq!(preview["unreadSheetCount"], 1);
}
