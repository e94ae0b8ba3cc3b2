import { httpsCallable } from 'firebase/functions';
import { currentLanguage } from '../../functions/shared/language.js';
import { Refusal } from '../../functions/shared/refusal.js';
import { firebase } from './client';

const callerOf = (callable) => async (action, input, options) => {
  try {
    return (await httpsCallable(firebase.functions, callable, options)({ action, input, language: currentLanguage() }))
      .data;
  } catch (error) {
    throw error.details?.reason ? new Refusal(error.details.message, error.details) : error;
  }
};

/** `callAsMember('name', input)`: what any signed-in account may ask about itself. Input must be plain JSON. */
export const callAsMember = callerOf('memberAction');
export const callAsStaff = callerOf('staffAction');
