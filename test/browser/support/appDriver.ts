import { expect, type Locator, type Page } from '@playwright/test';
import { formatDay } from '@domain/days';
import type { TestServer } from '../../support/apiClient';
import { getRelativeDay } from '../../support/records';

type Role = Parameters<Page['getByRole']>[0];
type AccessibleName = string | RegExp;
type Scope = Page | Locator;

/** A page object. It locates elements by role and accessible name, on the topmost screen. */
export function createAppDriver(page: Page, server: TestServer) {
  const createRoleGetter =
    (role: Role) =>
    (name: AccessibleName, scope: Scope = page) =>
      scope.getByRole(role, { name, exact: true });

  const getButton = createRoleGetter('button');
  const getField = createRoleGetter('textbox');
  const getRegion = createRoleGetter('region');
  const getHeading = createRoleGetter('heading');
  const getRadio = createRoleGetter('radio');
  const getDialog = createRoleGetter('dialog');
  const getSelect = createRoleGetter('combobox');
  const getCheckbox = createRoleGetter('checkbox');
  const dayTotals = getRegion('Day totals');

  /** A pressable list row that contains exactly this title. */
  const getRow = (title: string, scope: Scope = page) =>
    scope
      .getByRole('button')
      .filter({ has: page.getByText(title, { exact: true }) });

  const clickButton = (name: AccessibleName, scope?: Scope) =>
    getButton(name, scope).click();

  async function fillFields(
    valuesByLabel: Record<string, string>,
    scope?: Scope,
  ) {
    for (const [label, value] of Object.entries(valuesByLabel))
      await getField(label, scope).fill(value);
  }

  async function submitSignInForm(email: string) {
    await fillFields({ 'E-mail': email });
    await clickButton('Send me a code');
    await getField('Code').waitFor();
    await fillFields({ Code: await server.getSignInCode(email) });
    await clickButton('Sign in');
  }

  async function searchFoods(query: string) {
    await clickButton('Add food');
    await fillFields({ 'Search foods': query });
  }

  async function openFoodDetail(name: string, query = name) {
    await searchFoods(query);
    await getRow(name).first().click();
    await getHeading(name).waitFor();
  }

  /** The URL changes shortly after the screen does, and a reload before that would reopen the previous screen. */
  async function waitForToday() {
    await dayTotals.waitFor();
    await expect(page).toHaveURL(url => url.pathname === '/');
  }

  return {
    page,
    servingCard: createRoleGetter('status')('Your serving'),
    dayTotals,
    getButton,
    getField,
    getRegion,
    getHeading,
    getRadio,
    getDialog,
    getSelect,
    getRow,
    getGroup: createRoleGetter('group'),
    getCheckbox,
    getSwitch: createRoleGetter('switch'),
    getText: (text: AccessibleName) =>
      page.getByText(text).and(page.locator(':not([inert] *)')),
    clickButton,
    fillFields,
    searchFoods,
    openFoodDetail,
    waitForToday,
    submitSignInForm,
    openTab: (name: string) => createRoleGetter('tab')(name).click(),
    selectOption: (name: string, label: string, scope?: Scope) =>
      getSelect(name, scope).selectOption({ label }),

    /** Asserts the accessible name of the macro bar, tile or ring that shares its prefix before ":". */
    expectMacroLabel(scope: Scope, expectedLabel: string) {
      const prefix = new RegExp(`^${expectedLabel.split(':')[0]}:`);
      return expect(
        scope.getByRole('img', { name: prefix }),
      ).toHaveAccessibleName(expectedLabel);
    },

    getDayOption(offsetDays: number) {
      const name = formatDay(getRelativeDay(offsetDays), 'EEEE d MMMM');
      return getRadio(name).or(getCheckbox(name));
    },

    /** Waits for Today first, so that a pending save finishes before the page unloads. */
    async openDay(offsetDays: number) {
      await waitForToday();
      await page.goto(`/?day=${getRelativeDay(offsetDays)}`);
    },

    /** The visible text that extends past the left or right edge of the viewport. */
    findOverflowingText: () =>
      page.locator('[dir=auto]:not([inert] *)').evaluateAll(elements =>
        elements
          .filter(element => {
            const { left, right } = element.getBoundingClientRect();
            return left < 0 || right > window.innerWidth;
          })
          .map(element => element.textContent),
      ),

    /** Resolves after the device store transactions that hold or await their Web Lock now. */
    waitForDeviceWrites: () =>
      page.evaluate(async () => {
        const { held = [] } = await navigator.locks.query();
        for (const { name } of held) {
          if (name?.startsWith('gramsmith-'))
            await navigator.locks.request(name, () => {});
        }
      }),

    async signIn(email: string) {
      await page.goto('/');
      await submitSignInForm(email);
    },

    /** Logs 100 g, starting and ending on Today. */
    async logFood(name: string) {
      await openFoodDetail(name);
      await clickButton('Log 100 g');
      await waitForToday();
    },

    async setDriverTarget(macro: 'Protein' | 'Carbs' | 'Fat', grams: string) {
      await getRadio(macro).click();
      await fillFields({ [`${macro} target`]: grams });
    },

    async selectMenuItem(menuTitle: string, itemTitle: string) {
      await clickButton(`More for ${menuTitle}`);
      await clickButton(itemTitle, getDialog(menuTitle));
    },

    async dragElement(element: Locator, offset: { x: number; y: number }) {
      await element.hover();
      const box = await element.boundingBox();
      if (!box) throw new Error('dragElement: element is not visible');
      await page.mouse.down();
      await page.mouse.move(
        box.x + box.width / 2 + offset.x,
        box.y + box.height / 2 + offset.y,
        { steps: 12 },
      );
      await page.mouse.up();
    },
  };
}

export type AppDriver = ReturnType<typeof createAppDriver>;
