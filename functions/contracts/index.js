import { ownedRecords } from '../core/memberData.js';
import { answerOffer } from './answerOffer.js';
import { confirmRenewal } from './confirmRenewal.js';
import { expireContracts, expireOffers } from './expiry.js';
import { removeContract } from './removeContract.js';
import { saveContract } from './saveContract.js';
import { saveOffer } from './saveOffer.js';
import { takeBackOffer, withdrawOffer } from './takeBackOffer.js';
import { terminateContract } from './terminateContract.js';

export default {
  memberActions: { answerOffer },
  staffActions: {
    saveContract,
    terminateContract,
    removeContract,
    saveOffer,
    takeBackOffer,
    withdrawOffer,
    confirmRenewal,
  },
  sweepSteps: [expireOffers, expireContracts],
  memberData: [ownedRecords('contracts'), ownedRecords('offers')],
};
