import { MagicLinkScreen } from '@/components/auth/magic-link-screen';
import { MailLinkRoute } from '@/components/auth/mail-link-route';

export default function MagicLinkRoute() {
  return <MailLinkRoute screen={MagicLinkScreen} />;
}
