import { withTimeout } from 'es-toolkit';
import { useAtomValue, useStore } from 'jotai';
import pluralize from 'pluralize';
import { EXPORT_FILES, type ExportFormat } from '@domain/api';
import { SETTINGS_ID, type DefaultUnit } from '@domain/records';
import {
  defaultUnitAtom,
  premiumAtom,
  rejectedAtom,
  userAtom,
  waitingAtom,
} from '@/store/atoms/account';
import { useNotice, useQuestion } from './usePrompts';
import { useSave } from './useSave';
import { useAccount, useServices, useSession } from './useServices';

const LAST_SYNC_MS = 8_000;

export const useIsPremium = () => useAtomValue(premiumAtom);

export function useProfile() {
  const account = useAccount();
  const session = useSession();
  const { shareFile } = useServices();
  const atoms = useStore();
  const save = useSave();
  const ask = useQuestion();
  const { tell, tellFailure } = useNotice();

  return {
    user: useAtomValue(userAtom),
    defaultUnit: useAtomValue(defaultUnitAtom),

    setDefaultUnit: (defaultUnit: DefaultUnit) =>
      save([{ type: 'settings', id: SETTINGS_ID, data: { defaultUnit } }]),

    async exportAs(format: ExportFormat) {
      try {
        tell('Preparing your export…');
        // The server makes the file, so it must have this device's latest first.
        await account.sync.syncNow();

        await shareFile({
          ...EXPORT_FILES[format],
          text: await account.backend.exportAccount(format),
        });
        tell('Your export is ready');
      } catch (error) {
        tellFailure(error);
      }
    },

    async signOut() {
      await withTimeout(account.sync.syncNow, LAST_SYNC_MS).catch(() => {});
      const unsent = atoms.get(waitingAtom) + atoms.get(rejectedAtom).size;
      const isSure =
        unsent === 0 ||
        (await ask({
          title: 'Not everything has synced',
          message: `${pluralize('change', unsent, true)} on this device couldn’t be sent, and will be lost if you sign out now.`,
          answers: [{ value: 'leave', label: 'Sign out anyway', danger: true }],
          cancelLabel: 'Stay signed in',
        }));
      if (isSure) await session.signOut(account);
    },

    async deleteAccount() {
      const isSure = await ask({
        title: 'Delete your account?',
        message:
          'Your log, foods, meals and goals will be deleted from every device, for good. A subscription must be cancelled in the store where you bought it.',
        answers: [
          { value: 'delete', label: 'Delete everything', danger: true },
        ],
      });
      if (isSure) await session.deleteAccount(account).catch(tellFailure);
    },
  };
}
