import type {Language} from '@permea/domain';
import {en} from './en';
import {hi} from './hi';
import type {Messages} from './Messages';

const MESSAGES: Record<Language, Messages> = {en, hi};

export function getMessages(language: Language = 'en'): Messages {
  return MESSAGES[language];
}
