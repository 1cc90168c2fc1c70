use crate::support::*;

const ROSTER: &str = "Name,Rank,Phone\nZoë Ruiz,Fire Chief,555 0100\nAl Roy,Captain,\n";

#[tokio::test]
async fn layouts_of_one_table_give_the_same_records() {
    let (_app, admin) = TestApp::start_with_admin().await;
    let expected = admin.preview_file("member", ROSTER).await["sampleRecords"].clone();
    let utf16 = format!("\u{feff}{ROSTER}").encode_utf16().flat_map(u16::to_le_bytes).collect();
    let texts = [
        ROSTER.replace(',', ";"),
        ROSTER.replace(',', "\t"),
        ROSTER.replace(',', " | "),
        ROSTER.replace('\n', "\r\n,,\r\n\r\n"),
        ROSTER.replace('\n', "\r"),
        ROSTER.replace("Al Roy", "Name,Rank,Phone\nAl Roy"),
        ROSTER.replace("Zoë", "-----,=====\nZoë"),
        format!("\u{feff}{ROSTER}"),
        ROSTER.replace("Al Roy", "\u{feff}Name,Rank,Phone\nAl Roy"),
        format!("sep=;\n{}", ROSTER.replace(',', ";")),
        format!("Roster, by name\nPrinted May 2, 2026\n\n{}", ROSTER.replace(',', ";")),
    ];

    for content in texts.map(String::into_bytes).into_iter().chain([utf16]) {
        let preview = admin.preview_file("member", &content).await;

        assert_eq!(preview["sampleRecords"], expected, "{}", String::from_utf8_lossy(&content));
    }
    assert_eq!(expected[0]["values"]["name"], "Zoë Ruiz");
}

#[tokio::test]
async fn rows_are_numbered_as_in_a_spreadsheet() {
    let (_app, admin) = TestApp::start_with_admin().await;
    let file = "\nRoster\n\nName,Email\n\"Al\nRoy\",\n\n\nJo Kim,invalid\n";
    for line_break in ["\n", "\r\n"] {
        let preview = admin.preview_file("member", file.replace('\n', line_break)).await;

        assert_eq!([&preview["headerRow"], &preview["errors"][0]["row"]], [4, 8]);
    }
}

#[tokio::test]
async fn unreadable_file_is_refused_and_not_kept() {
    let (app, admin) = TestApp::start_with_admin().await;
    for (content, code) in [
        (&b""[..], "empty_file"),
        (b" \n,,\n", "empty_file"),
        (b"Name\nZo\xEB Ruiz", "unsupported_encoding"),
        (b"N\0a\0m\0e\0", "unsupported_encoding"),
        (b"\xD0\xCF\x11\xE0\xA1\xB1", "unsupported_file"),
        (b"PK\x03\x04 truncated", "unsupported_file"),
        (b"Name,Remark\nAl Roy,\"new\nJo Kim,\nBo Lund,", "invalid_value"),
        (&b"a,".repeat(1001), "too_many"),
    ] {
        admin.post_import("member", content).await.assert_field_error("file", code);
    }

    let directory = app.state.config.media_directory.join("imports").join(&admin.department_id);
    assert_eq!(directory.read_dir().unwrap().count(), 0);
}

#[tokio::test]
async fn unknown_entity_type_is_refused() {
    let (_app, admin) = TestApp::start_with_admin().await;

    admin.post_import("hydrant", ROSTER).await.assert_field_error("entityType", "invalid_value");
}

#[tokio::test]
async fn percent_encoded_file_name_is_decoded() {
    let (_app, admin) = TestApp::start_with_admin().await;

    assert_eq!(admin.preview_file("member", ROSTER).await["fileName"], "Call log.csv");
}

#[tokio::test]
async fn row_over_1_mib_is_refused_with_its_number() {
    let (_app, admin) = TestApp::start_with_admin().await;

    let response = admin.post_import("member", ROSTER.to_owned() + &"é".repeat(600_000)).await;

    assert_eq!(response.body["detail"], "file must not exceed 1048576 bytes in row 4");
}

#[tokio::test]
async fn empty_lines_do_not_count_toward_the_row_limit() {
    let (_app, admin) = TestApp::start_with_admin().await;
    let file = format!("{ROSTER}{}Jo Kim,Captain,", "\n".repeat(1_100_000));

    assert_eq!(admin.preview_file("member", file).await["rowCount"], 3);
}

#[tokio::test]
async fn semicolons_separate_cells_that_have_unquoted_commas() {
    let (_app, admin) = TestApp::start_with_admin().await;

    let file =
        "Name;Rank\r\nRuiz, Ana;Captain, EMT\r\nRoy, Al;Driver, EMT\r\nKim, Jo;Chief, EMT\r\n";
    let preview = admin.preview_file("member", file).await;

    assert_eq!(preview["sampleRecords"][0]["values"]["name"], "Ruiz, Ana");
}
