fn main() {
    // `sqlx::migrate!` embeds the directory, but Cargo does not track new files in it.
    println!("cargo:rerun-if-changed=migrations");
}
