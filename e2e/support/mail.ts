import { expect, type Page } from '@playwright/test';

interface CaughtMail {
  to: { address: string }[];
  subject: string;
  text: string;
}

/** Waits until the mail catcher has a matching mail, and returns the text of the newest. */
export async function readMail(recipient: string, subject: RegExp): Promise<string> {
  let text = '';
  await expect(async () => {
    const response = await fetch(`${process.env.E2E_MAIL_URL}/email`);
    const mails = (await response.json()) as CaughtMail[];
    text =
      mails.findLast((mail) => mail.to[0]?.address === recipient && subject.test(mail.subject))
        ?.text ?? '';
    expect(text, `a mail to ${recipient} with the subject ${subject}`).not.toBe('');
  }).toPass();
  return text;
}

/** Loads the server page that a mail links to, and returns the app route that its button opens. */
export async function loadMailLink(page: Page, mailText: string): Promise<string> {
  await page.goto(/https?:\S+token=\S+/.exec(mailText)![0]);
  const appLink = await page.getByRole('link', { name: 'Open Watchdesk' }).getAttribute('href');
  return appLink!.replace('watchdesk://', '/');
}

export async function openMailLink(page: Page, recipient: string, subject: RegExp) {
  await page.goto(await loadMailLink(page, await readMail(recipient, subject)));
}
