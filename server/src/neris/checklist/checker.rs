use std::collections::HashSet;

use crate::neris::catalog::{CATALOG, NerisOption, find_option};
use crate::neris::models::{NerisChecklistCode as Code, NerisChecklistItem};

/// Collects the checklist items of the object at one path.
pub struct Checker<'a> {
    path_prefix: String,
    items: &'a mut Vec<NerisChecklistItem>,
}

impl<'a> Checker<'a> {
    pub fn new(items: &'a mut Vec<NerisChecklistItem>) -> Self {
        Self { path_prefix: String::new(), items }
    }

    pub fn enter_object(&mut self, field: &str) -> Checker<'_> {
        Checker { path_prefix: format!("{}{field}.", self.path_prefix), items: self.items }
    }

    pub fn enter_element(&mut self, field: &str, index: usize) -> Checker<'_> {
        self.enter_object(&format!("{field}[{index}]"))
    }

    pub fn add_item(&mut self, field: &str, code: Code) {
        self.items.push(NerisChecklistItem { field: format!("{}{field}", self.path_prefix), code });
    }

    pub fn require_value<T>(&mut self, field: &str, value: &Option<T>) {
        if value.is_none() {
            self.add_item(field, Code::Required);
        }
    }

    pub fn require_code(&mut self, field: &str, code: &Option<String>, options: &[NerisOption]) {
        self.require_value(field, code);
        self.check_code(field, code, options);
    }

    pub fn check_code(&mut self, field: &str, code: &Option<String>, options: &[NerisOption]) {
        self.check_codes(field, code.as_slice(), options);
    }

    pub fn check_codes(
        &mut self,
        field: &str,
        codes: &[String],
        options: &[impl AsRef<NerisOption>],
    ) {
        let is_exclusive = |code| CATALOG.rules.exclusive_codes.contains(code);
        if codes.iter().any(|code| find_option(options, code).is_none()) {
            self.add_item(field, Code::UnknownCode);
        } else if codes.iter().collect::<HashSet<_>>().len() < codes.len() {
            self.add_item(field, Code::Duplicate);
        } else if codes.len() > 1 && codes.iter().any(is_exclusive) {
            self.add_item(field, Code::ExclusiveCode);
        }
    }

    pub fn check_not_negative(&mut self, field: &str, value: Option<impl Into<f64>>) {
        if value.is_some_and(|value| value.into() < 0.0) {
            self.add_item(field, Code::Negative);
        }
    }
}
