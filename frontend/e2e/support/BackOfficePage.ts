import { expect, type Page } from '@playwright/test';

import { API_URL } from './addresses';
import { generateEmail, PASSWORD, type Row, type Server } from './Server';

export class BackOfficePage {
  constructor(readonly page: Page) {}

  async signInAsAdministrator(server: Server) {
    const email = generateEmail();
    await server.createRow('user', { email, isStaff: true, isSuperuser: true });
    await this.openPath('');
    await this.page.getByLabel('E-mail').fill(email);
    await this.page.getByLabel('Password').first().fill(PASSWORD);
    await this.submitForm('Sign in', "Today's sessions");
  }

  async openPath(path: string) {
    await this.page.goto(`${API_URL}/admin/${path}`);
  }

  async openMember(member: Row) {
    await this.openPath(`accounts/member/${member.id}/`);
  }

  async openRoster(session: Row) {
    await this.openPath(`schedule/trainingsession/${session.id}/`);
  }

  async followLink(name: string) {
    await this.page.getByRole('link', { name }).first().click();
  }

  async submitForm(buttonName: string | RegExp, expectedText: string | RegExp) {
    await this.page.getByRole('button', { name: buttonName }).click();
    await expect(this.page.getByText(expectedText).first()).toBeVisible();
  }

  async bookMember(session: Row, memberName: string) {
    await this.openRoster(session);
    await this.followLink('Book a member');
    await this.page.getByLabel('Name, phone or e-mail').fill(memberName);
    await this.submitForm('Find member', memberName);
    await this.followLink(memberName);
    await this.submitForm('Confirm booking', `${memberName} is booked.`);
  }
}
