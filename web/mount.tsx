import './page.css';
import { createRoot } from 'react-dom/client';
import type { AppServices } from '@/services/appServices';
import { App } from '../App';

const TOGGLES = '[role=checkbox], [role=radio], [role=switch], [role=tab]';

/** react-native-web presses these on Enter alone, but people expect Space to as well. */
function pressOnSpace(event: KeyboardEvent): void {
  if (
    event.key === ' ' &&
    event.target instanceof HTMLElement &&
    event.target.matches(TOGGLES)
  ) {
    event.preventDefault();
    event.target.click();
  }
}

export function mount(services: AppServices): void {
  document.addEventListener('keydown', pressOnSpace, true);
  createRoot(document.getElementById('app') as HTMLElement).render(
    <App services={services} />,
  );
}
