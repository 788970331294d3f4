import { mount } from '../../web/mount';
import { createBrowserServices } from '../../web/services';
import { createStandInBilling } from './standInBilling';

// Opening /?billing=cancel, fail or succeed sets how purchases end.
const chosen = new URLSearchParams(location.search).get('billing');
if (chosen) localStorage.setItem('billing', chosen);

const services = createBrowserServices();
mount({
  ...services,
  billing: createStandInBilling(services, () =>
    localStorage.getItem('billing'),
  ),
});
