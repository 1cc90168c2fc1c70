// A member who has no open department, as after deactivation, can still have unsent items.
export { UnsentItemsScreen as default } from '@/components/sync/unsent-items-screen';
