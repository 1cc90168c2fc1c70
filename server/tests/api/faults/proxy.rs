use tokio::io::copy_bidirectional;
use tokio::net::{TcpListener, TcpStream};
use tokio::sync::watch;
use url::Url;

const DEFAULT_MYSQL_PORT: u16 = 3306;

#[derive(Clone, Copy, PartialEq)]
pub enum ProxyMode {
    Forward,
    /// Closes every connection, as a killed server does.
    Close,
    /// Keeps every connection open and never forwards on it again, as after a loss of power.
    Freeze,
}

/// A TCP proxy on a loopback port, in front of one of the test's own servers.
pub struct Proxy {
    /// The server's URL, with the proxy's address.
    pub url: Url,
    mode: watch::Sender<ProxyMode>,
    closed_count: watch::Sender<usize>,
}

impl Proxy {
    pub async fn start(server_url: &Url) -> Self {
        let listener = TcpListener::bind("127.0.0.1:0").await.unwrap();
        let mut url = server_url.clone();
        url.set_host(Some("127.0.0.1")).unwrap();
        url.set_port(Some(listener.local_addr().unwrap().port())).unwrap();
        let (mode, closed_count) = (watch::Sender::new(ProxyMode::Forward), watch::Sender::new(0));
        let proxy = Self { url, mode: mode.clone(), closed_count: closed_count.clone() };

        let addresses = server_url.socket_addrs(|| Some(DEFAULT_MYSQL_PORT)).unwrap();
        tokio::spawn(async move {
            while let Ok((client, _)) = listener.accept().await {
                let server = TcpStream::connect(&*addresses).await.unwrap();
                let (mode, closed_count) = (mode.subscribe(), closed_count.clone());
                tokio::spawn(async move {
                    forward_connection(client, server, mode).await;
                    closed_count.send_modify(|count| *count += 1);
                });
            }
        });
        proxy
    }

    pub fn set_mode(&self, mode: ProxyMode) {
        self.mode.send_replace(mode);
    }

    pub async fn wait_for_closed_connection(&self) {
        self.closed_count.subscribe().wait_for(|count| *count > 0).await.unwrap();
    }
}

async fn forward_connection(
    mut client: TcpStream,
    mut server: TcpStream,
    mut mode: watch::Receiver<ProxyMode>,
) {
    client.set_nodelay(true).and(server.set_nodelay(true)).unwrap();
    let is_frozen = tokio::select! {
        biased;
        mode = mode.wait_for(|mode| *mode != ProxyMode::Forward) => {
            mode.is_ok_and(|mode| *mode == ProxyMode::Freeze)
        }
        _ = copy_bidirectional(&mut client, &mut server) => false,
    };
    if is_frozen {
        std::future::pending().await
    }
}
