import { type BrowserContext, expect, type Page } from '@playwright/test';

import { openPage, restartApp } from './navigation';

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
export async function loadMailLink(context: BrowserContext, mailText: string): Promise<string> {
  const page = await openPage(context, /https?:\S+token=\S+/.exec(mailText)![0]);
  const appLink = await page.getByRole('link', { name: 'Open Watchdesk' }).getAttribute('href');
  await page.close();
  return appLink!.replace('watchdesk://', '/');
}

/** Follows the link in a mail, and returns the page of the app that it starts. */
export async function openMailLink(page: Page, recipient: string, subject: RegExp) {
  const mailText = await readMail(recipient, subject);
  return restartApp(page, await loadMailLink(page.context(), mailText));
}
