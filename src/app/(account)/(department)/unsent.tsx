export { UnsentItemsScreen as default } from '@/components/sync/unsent-items-screen';
