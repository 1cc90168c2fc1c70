use std::future::{Ready, ready};
use std::net::{IpAddr, SocketAddr};

use actix_web::dev::Payload;
use actix_web::http::header::X_FORWARDED_FOR;
use actix_web::{FromRequest, HttpRequest};
use ipnet::IpNet;

use crate::http::{ApiError, ApiResult};
use crate::state::AppState;

/// The address that a request came from. `X-Forwarded-For` counts only through `TRUSTED_PROXIES`.
#[derive(Clone, Copy)]
pub struct ClientIp(IpAddr);

impl ClientIp {
    /// Follows `forwarded_for` from the right while each hop is trusted. The entries to the left of
    /// the first untrusted hop are the client's own text.
    fn resolve(peer: IpAddr, forwarded_for: &str, trusted_proxies: &[IpNet]) -> Self {
        let mut hops = forwarded_for.rsplit(',').map_while(parse_hop);
        let mut address = peer.to_canonical();
        while trusted_proxies.iter().any(|network| network.contains(&address))
            && let Some(hop) = hops.next()
        {
            address = hop.to_canonical();
        }
        Self(address)
    }

    /// Returns the addresses that one subscriber controls: for IPv6, a whole /64.
    pub(super) fn to_network(self) -> IpNet {
        let prefix_length = if self.0.is_ipv4() { 32 } else { 64 };
        IpNet::new_assert(self.0, prefix_length).trunc()
    }
}

impl FromRequest for ClientIp {
    type Error = ApiError;
    type Future = Ready<ApiResult<Self>>;

    fn from_request(request: &HttpRequest, _: &mut Payload) -> Self::Future {
        let Some(peer) = request.peer_addr() else {
            return ready(Err(ApiError::internal("the connection has no peer address")));
        };
        let headers = request.headers().get_all(X_FORWARDED_FOR);
        let lines: Vec<_> = headers.map(|line| String::from_utf8_lossy(line.as_bytes())).collect();
        let trusted_proxies = &AppState::from_request(request).config.trusted_proxies;
        ready(Ok(Self::resolve(peer.ip(), &lines.join(","), trusted_proxies)))
    }
}

/// Some proxies append the client's port.
fn parse_hop(text: &str) -> Option<IpAddr> {
    let text = text.trim();
    text.parse().or_else(|_| text.parse().map(|address: SocketAddr| address.ip())).ok()
}

#[cfg(test)]
mod tests {
    use super::*;

    fn resolve_network(peer: &str, forwarded_for: &str) -> String {
        let trusted_proxies = ["10.0.0.0/8".parse().unwrap()];
        let client_ip = ClientIp::resolve(peer.parse().unwrap(), forwarded_for, &trusted_proxies);
        client_ip.to_network().to_string()
    }

    #[test]
    fn header_from_an_untrusted_peer_is_ignored() {
        assert_eq!(resolve_network("192.0.2.1", "192.0.2.2"), "192.0.2.1/32");
    }

    #[test]
    fn client_is_the_rightmost_untrusted_hop() {
        assert_eq!(resolve_network("10.0.0.1", "192.0.2.1, 192.0.2.2, 10.0.0.2"), "192.0.2.2/32");
    }

    #[test]
    fn malformed_hop_ends_the_chain() {
        assert_eq!(resolve_network("10.0.0.1", "192.0.2.1, unknown"), "10.0.0.1/32");
    }

    #[test]
    fn hop_may_have_a_port() {
        assert_eq!(resolve_network("10.0.0.1", "192.0.2.1:50000"), "192.0.2.1/32");
    }

    #[test]
    fn ipv4_mapped_peer_matches_an_ipv4_proxy() {
        assert_eq!(resolve_network("::ffff:10.0.0.1", "192.0.2.1"), "192.0.2.1/32");
    }

    #[test]
    fn ipv6_clients_are_grouped_by_prefix() {
        assert_eq!(resolve_network("2001:db8:0:1::7", ""), "2001:db8:0:1::/64");
    }
}
