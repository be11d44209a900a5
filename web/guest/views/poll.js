import { refreshDeviceState } from '../api.js';
import { bindView, createElement, renderButton, renderIcon } from '../dom.js';
import { formatNumber, getText } from '../i18n.js';
import { getState, subscribeToState } from '../store.js';
import { createWriteAction } from '../writeAction.js';

const LABEL_KEYS = { voting: 'vote', voted: 'results', closed: 'finalResult' };
const RESULT_CONTENT = {
  voted: { iconName: 'check', highlightKey: 'yourVote', totalKey: 'voteTotal' },
  closed: { iconName: 'trophy', highlightKey: 'mostVotes', totalKey: 'finalTotal' },
};

/** The floor of the chosen option's count, since cached counts can predate the guest's vote. */
let minVoteCount = 1;

/** Highlights the guest's vote in an open poll, and the options with most votes in a closed one. */
function selectPoll({ shared: { poll }, device: { vote } }) {
  if (!poll) {
    return null;
  }
  if (!poll.isOpen) {
    const maxVoteCount = Math.max(...poll.options.map(({ voteCount }) => voteCount));
    const options = poll.options.map((option) => ({
      ...option,
      isHighlighted: option.voteCount === maxVoteCount,
    }));
    return { ...poll, options, step: 'closed' };
  }
  if (vote?.pollId !== poll.id) {
    // Without the counts, other guests' votes do not replace the buttons.
    return { ...poll, options: poll.options.map(({ text }) => ({ text })), step: 'voting' };
  }
  const options = poll.options.map((option, optionIndex) =>
    optionIndex === vote.optionIndex
      ? { ...option, isHighlighted: true, voteCount: Math.max(option.voteCount, minVoteCount) }
      : option,
  );
  return { ...poll, options, step: 'voted' };
}

function renderResults({ options, step }) {
  const { iconName, highlightKey, totalKey } = RESULT_CONTENT[step];
  const count = options.reduce((sum, { voteCount }) => sum + voteCount, 0);
  const rows = options.map(({ text, isHighlighted, voteCount }) => {
    const row = createElement(
      'li',
      { class: isHighlighted ? 'result highlighted' : 'result' },
      isHighlighted && [
        renderIcon(iconName),
        createElement('span', { class: 'sr-only' }, getText(highlightKey)),
      ],
      createElement('span', { class: 'grow' }, text),
      createElement('span', {}, formatNumber(voteCount / count, { style: 'percent' })),
    );
    row.style.setProperty('--share', `${(voteCount / count) * 100}%`);
    return row;
  });
  return [
    createElement('ul', { class: 'stack' }, rows),
    createElement('p', { class: 'caption' }, getText(totalKey, { count })),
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
      createElement('p', { class: 'label' }, getText(LABEL_KEYS[poll.step])),
      createElement('h2', { class: 'question' }, poll.question),
    ),
    poll.step === 'voting' ? renderOptions(poll) : renderResults(poll),
    errorView,
  ]);
}
