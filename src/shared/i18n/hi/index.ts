import { accountText } from './account';
import { commonText } from './common';
import { errorText } from './errors';
import { moneyText } from './money';
import { rideText } from './ride';

export const hi = { ...commonText, ...errorText, ...accountText, ...rideText, ...moneyText };
