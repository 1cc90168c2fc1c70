use std::collections::HashMap;
use std::ffi::{OsStr, OsString};
use std::net::{IpAddr, Ipv4Addr, SocketAddr};
use std::num::NonZero;
use std::path::PathBuf;
use std::thread::available_parallelism;

use anyhow::{Context, Result, anyhow, ensure};
use ipnet::IpNet;
use lettre::message::Mailbox;
use sqlx::mysql::MySqlConnectOptions;
use url::Url;

use crate::values::EmailAddress;

const MIN_JWT_SECRET_BYTES: usize = 32;
const DEFAULT_MEDIA_QUOTA_BYTES: u64 = 100 * 1024 * 1024 * 1024;
const DEFAULT_BIND_ADDRESS: SocketAddr = SocketAddr::new(IpAddr::V4(Ipv4Addr::LOCALHOST), 8080);

/// Each worker has a connection pool, so more could exceed MySQL's `max_connections`.
const MAX_DEFAULT_WORKER_COUNT: usize = 4;

/// Validated settings. It does not implement `Debug`, because it holds secrets.
pub struct Config {
    pub database: MySqlConnectOptions,
    pub jwt_secret: String,
    pub media_directory: PathBuf,
    /// The limit on one department's stored images.
    pub media_quota_bytes: u64,
    pub smtp_url: Url,
    pub mail_from: Mailbox,
    pub public_url: Url,
    pub bind_address: SocketAddr,
    /// The number of threads that serve requests.
    pub worker_count: usize,
    /// When empty, every user may create a department.
    pub department_creator_emails: Vec<EmailAddress>,
    pub cors_allowed_origins: Vec<String>,
    pub trusted_proxies: Vec<IpNet>,
}

impl Config {
    /// Parses environment variables. An error names the variable and never repeats a secret.
    pub fn from_variables(
        variables: impl IntoIterator<Item = (impl Into<OsString>, impl Into<OsString>)>,
    ) -> Result<Self> {
        let reader = VariableReader::new(variables);
        Ok(Self {
            database: reader.read_database_options()?,
            jwt_secret: reader.read_required("JWT_SECRET", parse_jwt_secret)?,
            media_directory: reader.read_required("MEDIA_DIRECTORY", |text| Ok(text.into()))?,
            media_quota_bytes: reader
                .read_optional("MEDIA_QUOTA_BYTES", |text| Ok(text.parse()?))?
                .unwrap_or(DEFAULT_MEDIA_QUOTA_BYTES),
            smtp_url: reader
                .read_required("SMTP_URL", |text| parse_url(text, &["smtp", "smtps"]))?,
            mail_from: reader.read_required("MAIL_FROM", |text| Ok(text.parse()?))?,
            public_url: reader.read_required("PUBLIC_URL", parse_http_url)?,
            bind_address: reader
                .read_optional("BIND_ADDRESS", |text| Ok(text.parse()?))?
                .unwrap_or(DEFAULT_BIND_ADDRESS),
            worker_count: reader
                .read_optional("WORKER_COUNT", |text| Ok(text.parse()?))?
                .map_or_else(get_default_worker_count, NonZero::get),
            department_creator_emails: reader
                .read_list("DEPARTMENT_CREATOR_EMAILS", parse_email)?,
            cors_allowed_origins: reader.read_list("CORS_ALLOWED_ORIGINS", parse_origin)?,
            trusted_proxies: reader.read_list("TRUSTED_PROXIES", parse_network)?,
        })
    }
}

type Parser<T> = fn(&str) -> Result<T>;

/// Only the variables that are read must be UTF-8.
pub struct VariableReader(HashMap<OsString, OsString>);

impl VariableReader {
    pub fn new(
        variables: impl IntoIterator<Item = (impl Into<OsString>, impl Into<OsString>)>,
    ) -> Self {
        Self(variables.into_iter().map(|(name, value)| (name.into(), value.into())).collect())
    }

    pub fn read_database_options(&self) -> Result<MySqlConnectOptions> {
        self.read_required("DATABASE_URL", parse_database_url)
    }

    fn get_text(&self, name: &str) -> Result<&str> {
        let Some(value) = self.0.get(OsStr::new(name)) else { return Ok("") };
        value.to_str().map(str::trim).with_context(|| format!("{name} is not UTF-8 text"))
    }

    fn read_optional<T>(&self, name: &str, parser: Parser<T>) -> Result<Option<T>> {
        match self.get_text(name)? {
            "" => Ok(None),
            text => parser(text).map(Some).with_context(|| format!("{name} is invalid")),
        }
    }

    fn read_required<T>(&self, name: &str, parser: Parser<T>) -> Result<T> {
        self.read_optional(name, parser)?.with_context(|| format!("{name} is not set"))
    }

    fn read_list<T>(&self, name: &str, parser: Parser<T>) -> Result<Vec<T>> {
        let items = self.get_text(name)?.split(',').map(str::trim).filter(|item| !item.is_empty());
        items
            .map(|item| {
                parser(item).with_context(|| format!("{name} has an invalid item ({item})"))
            })
            .collect()
    }
}

fn get_default_worker_count() -> usize {
    available_parallelism().map_or(1, NonZero::get).min(MAX_DEFAULT_WORKER_COUNT)
}

fn parse_url(text: &str, schemes: &[&str]) -> Result<Url> {
    let url = Url::parse(text)?;
    ensure!(schemes.contains(&url.scheme()), "the scheme must be {}", schemes.join(" or "));
    Ok(url)
}

fn parse_http_url(text: &str) -> Result<Url> {
    parse_url(text, &["http", "https"])
}

fn parse_origin(text: &str) -> Result<String> {
    Ok(parse_http_url(text)?.origin().ascii_serialization())
}

fn parse_database_url(text: &str) -> Result<MySqlConnectOptions> {
    let options: MySqlConnectOptions = parse_url(text, &["mysql"])?.as_str().parse()?;
    ensure!(options.get_database().is_some(), "the path must name a database");
    Ok(options)
}

fn parse_jwt_secret(text: &str) -> Result<String> {
    let byte_count = text.len();
    ensure!(
        byte_count >= MIN_JWT_SECRET_BYTES,
        "it must have at least {MIN_JWT_SECRET_BYTES} bytes, received {byte_count}"
    );
    Ok(text.to_owned())
}

fn parse_email(text: &str) -> Result<EmailAddress> {
    EmailAddress::try_from(text.to_owned()).map_err(|message| anyhow!(message))
}

/// Accepts a CIDR block or a single address.
fn parse_network(text: &str) -> Result<IpNet> {
    if text.contains('/') { Ok(text.parse()?) } else { Ok(text.parse::<IpAddr>()?.into()) }
}
