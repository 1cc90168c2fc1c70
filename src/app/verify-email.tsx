import { MailLinkRoute } from '@/components/auth/mail-link-route';
import { VerifyEmailScreen } from '@/components/auth/verify-email-screen';

export default function VerifyEmailRoute() {
  return <MailLinkRoute screen={VerifyEmailScreen} />;
}
