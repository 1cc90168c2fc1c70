//! A page of incidents that was read once for several members. Only `own_state` differs by member.

use std::collections::BTreeMap;

use sqlx::MySqlConnection;
use uuid::Uuid;

use crate::batching::Batcher;
use crate::http::Page;
use crate::incidents::models::Incident;
use crate::members::CurrentMember;
use crate::responders::models::ResponderState;
use crate::responders::queries::list_member_states;

/// The key is a department id and a query string, and each input is a member id.
pub type PageBatcher = Batcher<(Uuid, String), Uuid, SharedPage>;

pub struct SharedPage {
    /// As the member with `reader_id` sees it.
    page: Page<Incident>,
    reader_id: Uuid,
    /// By incident id and member id.
    other_states: BTreeMap<(Uuid, Uuid), ResponderState>,
}

impl SharedPage {
    pub async fn load_states(
        connection: &mut MySqlConnection,
        page: Page<Incident>,
        reader: &CurrentMember,
        mut member_ids: Vec<Uuid>,
    ) -> sqlx::Result<Self> {
        member_ids.retain(|&id| id != reader.id);
        let incident_ids = Vec::from_iter(page.items.iter().map(|incident| incident.id));
        let other_states =
            list_member_states(connection, reader.department_id, &incident_ids, &member_ids)
                .await?;
        Ok(Self { page, reader_id: reader.id, other_states })
    }

    pub fn to_member_page(&self, member_id: Uuid) -> Page<Incident> {
        let mut page = self.page.clone();
        if member_id != self.reader_id {
            for incident in &mut page.items {
                incident.own_state = self.other_states.get(&(incident.id, member_id)).copied();
            }
        }
        page
    }
}
