import type { AppPage } from './AppPage';
import { PASSWORD } from './Server';

export async function submitLogin(app: AppPage, email: string, password = PASSWORD) {
  await app.fillField('E-mail', email);
  await app.fillField('Password', password);
  await app.tapButton('Sign in');
}

export async function submitRegistration(app: AppPage, email: string) {
  await app.openAsGuest('/passes');
  await app.tapButton('Sign in');
  await app.tapTab('Register');
  await app.fillField('Name', 'Maria Ivanova');
  await app.fillField('Phone', '8 (916) 123-45-67');
  await app.fillField('E-mail', email);
  await app.fillField('Password', PASSWORD);
  await app.getControl('checkbox', /I agree/).click();
  await app.tapButton('Create account');
}
