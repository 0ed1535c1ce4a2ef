import type { Schemas } from '../api/types';

export type ModerationCase = Schemas['ModerationCase'];
export type PendingVerification = Schemas['PendingVerification'];
export type PendingSuggestion = Schemas['PendingSuggestion'];
export type ReceivedTicket = Schemas['ReceivedTicket'];
export type RestrictionReport = Schemas['RestrictionReport'];
export type RestrictionOverride = Schemas['RestrictionOverride'];
export type OverrideKind = RestrictionOverride['kind'];

/** The prefix of every moderation query's key. */
export const MODERATION_QUERY_KEY = 'moderation';
