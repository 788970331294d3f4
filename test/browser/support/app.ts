import { expect, type Locator, type Page } from '@playwright/test';
import type { Site } from '../../support/apiClient';

type Name = string | RegExp;
type Scope = Page | Locator;

/** The app as a person meets it: by roles and names, on the screen that is on top. */
export function appOn(page: Page, site: Site) {
  const byRole =
    (role: Parameters<Page['getByRole']>[0]) =>
    (name: Name, scope: Scope = page) =>
      scope.getByRole(role, { name, exact: true });
  const button = byRole('button');
  const field = byRole('textbox');
  const region = byRole('region');
  const heading = byRole('heading');
  const radio = byRole('radio');
  const press = (name: Name, scope?: Scope) => button(name, scope).click();

  async function fill(values: Record<string, string>, scope?: Scope) {
    for (const [label, value] of Object.entries(values))
      await field(label, scope).fill(value);
  }

  async function enterCode(email: string) {
    await fill({ 'E-mail': email });
    await press('Send me a code');
    await expect(field('Code')).toBeVisible();
    await fill({ Code: await site.codeFor(email) });
    await press('Sign in');
  }

  async function search(query: string) {
    await press('Add food');
    await fill({ 'Search foods': query });
  }

  /** A row that starts with exactly this name. */
  const row = (name: string, scope: Scope = page) =>
    scope
      .getByRole('button')
      .filter({ has: page.getByText(name, { exact: true }) });

  return {
    page,
    button,
    field,
    region,
    heading,
    radio,
    row,
    press,
    fill,
    search,
    enterCode,
    group: byRole('group'),
    dialog: byRole('dialog'),
    checkbox: byRole('checkbox'),
    toggle: byRole('switch'),
    select: byRole('combobox'),
    serving: byRole('status')('Your serving'),
    day: region('Day totals'),
    text: (text: Name) =>
      page.getByText(text).and(page.locator(':not([inert] *)')),
    tab: (name: string) => byRole('tab')(name).click(),

    /** Checks a bar by what it reads out. */
    expectBar: (scope: Scope, spoken: string) =>
      expect(
        scope.getByRole('img', {
          name: new RegExp(`^${spoken.split(':')[0]}:`),
        }),
      ).toHaveAccessibleName(spoken),

    async signIn(email: string) {
      await page.goto('/');
      await enterCode(email);
    },

    async openFood(name: string, query = name) {
      await search(query);
      await row(name).first().click();
      await expect(heading(name)).toBeVisible();
    },

    async target(macro: 'Protein' | 'Carbs' | 'Fat', grams: string) {
      await radio(macro).click();
      await fill({ [`${macro} target`]: grams });
    },

    async menu(of: string, item: string) {
      await press(`More for ${of}`);
      await press(item, byRole('dialog')(of));
    },
  };
}

export type App = ReturnType<typeof appOn>;
