import { HomeScreen } from '@/components/home/home-screen';
import { DeferredQueueUpdates } from '@/components/sync/deferred-queue-updates';

export default function HomeRoute() {
  return (
    <DeferredQueueUpdates>
      <HomeScreen />
    </DeferredQueueUpdates>
  );
}
