mod records;
mod sync;
