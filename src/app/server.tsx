export { ServerAddressScreen as default } from '@/components/auth/server-address-screen';
