import type { ComponentType } from 'react';
import type { Billing } from './billing/Billing';
import type { CameraViewProps, HomeGateway } from './home/HomeGateway';
import type { Phone } from './phone/Phone';
import type { Photos } from './photos/Photos';
import type { Storage } from './storage/Storage';
import type { Widgets } from './widgets/Widgets';

/** Everything outside the app. An entry point builds it and hands it to `App`. */
export interface Services {
  gateway: HomeGateway;
  CameraView: ComponentType<CameraViewProps>;
  storage: Storage;
  photos: Photos;
  billing: Billing;
  widgets: Widgets;
  phone: Phone;
}
