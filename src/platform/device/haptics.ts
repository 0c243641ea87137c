import { trigger } from 'react-native-haptic-feedback';
import type { Haptics } from '../system';

const FEEDBACK_TYPES = {
  selection: 'selection',
  impact: 'impactMedium',
  success: 'notificationSuccess',
} as const;

export const haptics: Haptics = {
  triggerFeedback: kind => trigger(FEEDBACK_TYPES[kind]),
};
