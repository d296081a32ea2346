/** Short names for the schemas that are generated from the server's OpenAPI file. */
import type { components } from './openapi';

type Schemas = components['schemas'];

export type Account = Schemas['Account'];
export type AuthSession = Schemas['AuthSession'];
export type ErrorResponse = Schemas['ErrorResponse'];
export type ErrorCode = ErrorResponse['code'];
export type Invitation = Schemas['Invitation'];
export type InvitationPreview = Schemas['InvitationPreview'];
export type ConsentText = Schemas['ConsentText'];
export type AcceptedConsent = Schemas['AcceptedConsent'];
export type Emotion = Schemas['Emotion'];
export type EmotionRating = Schemas['EmotionRating'];
export type CheckIn = Schemas['CheckIn'];
export type CheckInInput = Schemas['CheckInInput'];
export type CheckInPage = Schemas['CheckInPage'];
export type ThoughtLog = Schemas['ThoughtLog'];
export type ThoughtLogInput = Schemas['ThoughtLogInput'];
export type ThoughtLogPage = Schemas['ThoughtLogPage'];
export type History = Schemas['History'];
export type ClientSummary = Schemas['ClientSummary'];
export type LiveEvent = Schemas['LiveEvent'];
