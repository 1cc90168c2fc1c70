//! The layout and formatting that printable pages share.
