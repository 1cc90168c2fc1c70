export { EmailScreen as default } from '@/components/account/email-screen';
