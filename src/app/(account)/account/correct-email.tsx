export { CorrectEmailScreen as default } from '@/components/account/correct-email-screen';
