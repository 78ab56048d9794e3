import type { components } from './schema';

export type Schemas = components['schemas'];

export type Booking = Schemas['Booking'];
export type Coach = Schemas['Coach'];
export type Hall = Schemas['Hall'];
export type Level = Schemas['Level'];
export type Material = Schemas['Material'];
export type Member = Schemas['Member'];
export type NewsItem = Schemas['NewsItem'];
export type Notification = Schemas['Notification'];
export type Order = Schemas['Order'];
export type Pass = Schemas['Pass'];
export type PassProduct = Schemas['PassProduct'];
export type RefundPreview = Schemas['RefundPreview'];
export type School = Schemas['School'];
export type Session = Schemas['Session'];
export type Transaction = Schemas['Transaction'];
export type WaitlistEntry = Schemas['WaitlistEntry'];
