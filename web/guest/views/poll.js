import { bindView, createElement } from '../dom.js';
import { formatNumber, getText } from '../i18n.js';
import { refreshDeviceState } from '../polling.js';
import { getState, subscribeToState } from '../store.js';
import { createWriteAction } from '../writeAction.js';
import { renderButton, renderIcon } from './parts.js';

/** The floor of the chosen option's count, since cached counts can predate the guest's vote. */
let minVoteCount = 1;

/** Leaves the counts out until the guest has voted, so other votes do not replace the buttons. */
function selectPoll({ shared: { poll }, device: { vote } }) {
  if (!poll) {
    return null;
  }
  if (vote?.pollId !== poll.id) {
    return { ...poll, options: poll.options.map(({ text }) => ({ text })) };
  }
  const options = poll.options.map(({ text, voteCount }, optionIndex) => {
    const isChosen = optionIndex === vote.optionIndex;
    return { text, isChosen, voteCount: isChosen ? Math.max(voteCount, minVoteCount) : voteCount };
  });
  return { ...poll, options, hasVoted: true };
}

function renderResults({ options }) {
  const count = options.reduce((sum, { voteCount }) => sum + voteCount, 0);
  const rows = options.map(({ text, isChosen, voteCount }) => {
    const row = createElement(
      'li',
      { class: isChosen ? 'result chosen' : 'result' },
      isChosen && [
        renderIcon('check'),
        createElement('i', { class: 'sr-only' }, getText('yourVote')),
      ],
      createElement('span', { class: 'grow' }, text),
      createElement('span', {}, formatNumber(voteCount / count, { style: 'percent' })),
    );
    row.style.setProperty('--share', `${(voteCount / count) * 100}%`);
    return row;
  });
  return [
    createElement('ul', { class: 'stack' }, rows),
    createElement('p', { class: 'caption' }, getText('voteTotal', { count })),
  ];
}

export function createPollCard() {
  const card = createElement('section', { class: 'card stack', tabindex: -1 });
  const { sendInput, showError, errorView } = createWriteAction('votes', {
    pollClosed: 'pollClosed',
    alreadyVoted: 'alreadyVoted',
  });

  let shownPollId;
  subscribeToState(({ shared }) => {
    if (shared.poll?.id !== shownPollId) {
      shownPollId = shared.poll?.id;
      minVoteCount = 1;
      showError(null);
    }
  });

  async function castVote(vote, button) {
    minVoteCount = getState().shared.poll.options[vote.optionIndex].voteCount + 1;
    const { data, error } = await sendInput(vote, button);
    if (data) {
      card.focus();
    } else if (error?.reason === 'alreadyVoted') {
      minVoteCount = 1;
      await refreshDeviceState();
    }
  }

  function renderOptions({ id: pollId, options }) {
    return options.map(({ text }, optionIndex) =>
      renderButton('secondary', text, ({ target }) => castVote({ pollId, optionIndex }, target)),
    );
  }

  return bindView(card, selectPoll, (poll) => [
    createElement(
      'div',
      {},
      createElement('p', { class: 'label' }, getText(poll.hasVoted ? 'results' : 'vote')),
      createElement('h2', { class: 'question' }, poll.question),
    ),
    poll.hasVoted ? renderResults(poll) : renderOptions(poll),
    errorView,
  ]);
}
