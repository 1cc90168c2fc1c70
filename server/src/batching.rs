//! Lets concurrent requests share one read. It is no cache: each request gets the result of a read
//! that started after the request arrived.

use std::collections::HashMap;
use std::hash::Hash;
use std::sync::{Arc, Weak};

use tokio::sync::oneshot::error::TryRecvError;
use tokio::sync::{Mutex, oneshot};

pub struct Batcher<Key, Input, Output> {
    queues: Mutex<HashMap<Key, Weak<Queue<Input, Output>>>>,
}

struct Queue<Input, Output> {
    /// Held during a read, while the next batch accumulates.
    read_lock: Mutex<()>,
    waiters: Mutex<Vec<Waiter<Input, Output>>>,
}

struct Waiter<Input, Output> {
    input: Input,
    sender: oneshot::Sender<Arc<Output>>,
}

impl<Key, Input, Output> Default for Batcher<Key, Input, Output> {
    fn default() -> Self {
        Self { queues: Mutex::default() }
    }
}

impl<Key: Eq + Hash, Input: Clone, Output> Batcher<Key, Input, Output> {
    /// One caller with `key` runs `read` on the inputs of all that wait. If it fails, only that
    /// caller gets the error, and each of the others reads again.
    pub async fn read_in_batch<Error>(
        &self,
        key: Key,
        input: Input,
        read: impl AsyncFnOnce(Vec<Input>) -> Result<Output, Error>,
    ) -> Result<Arc<Output>, Error> {
        let queue = self.get_queue(key).await;
        let _read_guard = loop {
            let (sender, mut receiver) = oneshot::channel();
            queue.waiters.lock().await.push(Waiter { input: input.clone(), sender });
            let result = tokio::select! {
                biased;
                result = &mut receiver => result.ok(),
                guard = queue.read_lock.lock() => match receiver.try_recv() {
                    Err(TryRecvError::Empty) => break guard,
                    result => result.ok(),
                },
            };
            if let Some(output) = result {
                return Ok(output);
            }
        };

        let waiters = std::mem::take(&mut *queue.waiters.lock().await);
        let output =
            Arc::new(read(waiters.iter().map(|waiter| waiter.input.clone()).collect()).await?);
        for waiter in waiters {
            // It fails for this caller's own entry, and for a cancelled request.
            let _ = waiter.sender.send(Arc::clone(&output));
        }
        Ok(output)
    }

    async fn get_queue(&self, key: Key) -> Arc<Queue<Input, Output>> {
        let mut queues = self.queues.lock().await;
        if let Some(queue) = queues.get(&key).and_then(Weak::upgrade) {
            return queue;
        }
        queues.retain(|_, queue| queue.strong_count() > 0);
        let queue = Arc::new(Queue { read_lock: Mutex::default(), waiters: Mutex::default() });
        queues.insert(key, Arc::downgrade(&queue));
        queue
    }
}

#[cfg(test)]
mod tests {
    use futures_util::future::join_all;

    use super::*;

    const FAILING_INPUT: u8 = 0;

    /// Sends `requests` concurrently. Each gets the inputs of its batch, or `None` on an error.
    async fn list_batches(requests: &[(char, u8)]) -> Vec<Option<Vec<u8>>> {
        let batcher = Batcher::default();
        let results = join_all(requests.iter().map(|&(key, input)| {
            batcher.read_in_batch(key, input, async move |inputs| {
                tokio::task::yield_now().await;
                if input == FAILING_INPUT { Err(()) } else { Ok(inputs) }
            })
        }));
        results.await.into_iter().map(|result| result.ok().map(Arc::unwrap_or_clone)).collect()
    }

    #[tokio::test]
    async fn requests_that_arrive_during_a_read_share_the_next_one() {
        let batches = list_batches(&[('a', 1), ('a', 2), ('a', 3)]).await;

        assert_eq!(batches, [Some(vec![1]), Some(vec![2, 3]), Some(vec![2, 3])]);
    }

    #[tokio::test]
    async fn different_keys_share_no_read() {
        let batches = list_batches(&[('a', 1), ('a', 2), ('b', 3)]).await;

        assert_eq!(batches, [Some(vec![1]), Some(vec![2]), Some(vec![3])]);
    }

    #[tokio::test]
    async fn failed_read_fails_only_its_caller() {
        let batches = list_batches(&[('a', 1), ('a', FAILING_INPUT), ('a', 3)]).await;

        assert_eq!(batches, [Some(vec![1]), None, Some(vec![3])]);
    }
}
