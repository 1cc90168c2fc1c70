//! Parses `operations.txt`.

use reqwest::Method;

#[derive(Clone, Copy)]
pub enum Access {
    Public,
    User,
    /// The letters of the allowed members.
    Members(&'static str),
}

#[derive(Clone)]
pub struct Row {
    pub access: Access,
    pub method: Method,
    pub path: &'static str,
    pub body: &'static str,
}

pub fn parse_rows() -> impl Iterator<Item = Row> {
    let lines = include_str!("operations.txt").lines();
    lines.filter(|line| !line.is_empty() && !line.starts_with('#')).map(parse_row)
}

fn parse_row(line: &'static str) -> Row {
    let (access, remainder) = split_column(line);
    let (method, remainder) = split_column(remainder);
    let (path, body) = split_column(remainder);
    let access = match access {
        "public" => Access::Public,
        "user" => Access::User,
        letters => Access::Members(letters),
    };
    Row { access, method: method.parse().unwrap(), path, body }
}

fn split_column(text: &str) -> (&str, &str) {
    let (column, remainder) = text.split_once(' ').unwrap_or((text, ""));
    (column, remainder.trim_start())
}

/// Returns the method and the path, without the query string and with `{}` for each parameter.
pub fn format_operation(method: &str, path: &str) -> String {
    let segments = path.split('?').next().unwrap().split('/');
    let segments = segments.map(|text| if text.starts_with(['$', '{']) { "{}" } else { text });
    format!("{} {}", method.to_uppercase(), Vec::from_iter(segments).join("/"))
}

impl Row {
    pub fn has_record_id_in_body(&self) -> bool {
        self.body.split('$').skip(1).any(|variable| !variable.starts_with("unused_"))
    }

    pub fn requires_membership(&self) -> bool {
        matches!(self.access, Access::Members(_))
    }
}
