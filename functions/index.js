// setup.js comes first: a function reads the global options when it is defined.
import './setup.js';

export { deleteAccount } from './account/deleteAccount.js';
export {
  promoteMember,
  removeMember,
  renameBand,
  replaceInviteCode,
} from './bands/administration.js';
export { createBand } from './bands/createBand.js';
export { joinBand } from './bands/joinBand.js';
export { leaveBand } from './bands/leaveBand.js';
export { handleGuestRequest } from './guest/index.js';
export { createLiveSession } from './live/createLiveSession.js';
export { getServerTime } from './live/getServerTime.js';
export { endLiveSession, setGuestWindow, takeOverLiveSession } from './live/sessionControls.js';
export { recordTipResult, setTipSettings, setTipsEnabled } from './tips/callables.js';
