import { keepUpToDate } from './keepUpToDate';
import { mount } from './mount';
import { createBrowserServices } from './services';

mount(createBrowserServices());
keepUpToDate();
