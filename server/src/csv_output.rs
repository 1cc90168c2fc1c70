//! CSV files for download.
