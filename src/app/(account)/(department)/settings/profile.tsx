export { ProfileScreen as default } from '@/components/settings/profile-screen';
