import {createRequiredContext} from '../utils/createRequiredContext';
import type {Device} from './types/device';

export const [DeviceProvider, useDevice] =
  createRequiredContext<Device>('DeviceProvider');
