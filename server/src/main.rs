use std::process::ExitCode;
use std::sync::Arc;

use actix_web::rt::spawn;
use actix_web::web::Data;
use clap::{Parser, Subcommand};
use mimalloc::MiMalloc;
use watchdesk_server::application::Application;
use watchdesk_server::clock::SystemClock;
use watchdesk_server::config::{Config, VariableReader};
use watchdesk_server::database::DatabaseMonitor;
use watchdesk_server::mail::Mailer;
use watchdesk_server::state::AppState;
use watchdesk_server::{database, jobs, logging, openapi, reindex_departments};

/// glibc's allocator keeps the memory of a finished import, separately for each thread that ran one.
#[global_allocator]
static ALLOCATOR: MiMalloc = MiMalloc;

/// Applies pending migrations and serves the Watchdesk API. Settings come from the environment.
#[derive(Parser)]
#[command(version)]
struct Arguments {
    #[command(subcommand)]
    command: Option<Command>,
}

#[derive(Subcommand)]
enum Command {
    /// Prints the OpenAPI document.
    Openapi,
    /// Derives every incident's summary and search terms again. Needs only DATABASE_URL.
    Reindex,
}

#[actix_web::main]
async fn main() -> ExitCode {
    let result = match Arguments::parse().command {
        Some(Command::Openapi) => print_openapi_document(),
        Some(Command::Reindex) => run_reindex().await,
        None => run_server().await,
    };
    match result {
        Ok(()) => ExitCode::SUCCESS,
        Err(error) => {
            eprintln!("watchdesk-server: {error:#}");
            ExitCode::FAILURE
        }
    }
}

fn print_openapi_document() -> anyhow::Result<()> {
    println!("{}", openapi::build_document().to_pretty_json()?);
    Ok(())
}

async fn run_reindex() -> anyhow::Result<()> {
    let options = VariableReader::new(std::env::vars_os()).read_database_options()?;
    database::apply_migrations(&options).await?;
    let pool = database::create_pool(options, &DatabaseMonitor::default());
    Ok(reindex_departments(&pool).await?)
}

async fn run_server() -> anyhow::Result<()> {
    let config = Config::from_variables(std::env::vars_os())?;
    logging::initialize_logging();

    database::apply_migrations(&config.database).await?;
    let mailer = Mailer::new(&config)?;
    let state = Data::new(AppState::new(config, Arc::new(SystemClock), mailer));
    let application = Application::bind(state.clone(), state.config.worker_count)?;
    spawn(state.database_monitor.clone().run_probes(state.config.database.clone()));
    let job_task = spawn(jobs::run_jobs_periodically(Data::new(state.clone_with_new_pool())));
    tracing::info!(address = %application.address, "listening");
    let result = application.run_until_stopped().await;

    // The mailer needs the runtime when it is dropped, and Actix drops a local task outside it.
    job_task.abort();
    let _ = job_task.await;
    state.mailer.shut_down().await;
    Ok(result?)
}
