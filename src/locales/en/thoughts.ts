export const thoughts = {
  fields: {
    situation: 'Situation',
    automaticThought: 'Automatic thought',
    emotions: 'Emotions',
    bodyReactions: 'Body reactions',
    behaviour: 'What I did',
    restructured: 'A second look',
    evidenceFor: 'Evidence for',
    evidenceAgainst: 'Evidence against',
    alternativeReading: 'Alternative reading',
    flaggedForSession: 'For the session',
  },
  steps: {
    situation: {
      question: 'What happened?',
      placeholder: 'Where were you, and with whom?',
      hint: 'Stay with the facts, as a camera would have recorded them.',
    },
    automaticThought: {
      question: 'What went through your mind?',
      placeholder: 'The words or the image that came first',
      hint: 'Write it just as it came, even if it sounds unfair now.',
    },
    emotions: {
      question: 'What did you feel?',
      hint: 'Choose one or more.',
    },
    bodyReactions: {
      question: 'What did you notice in your body?',
      placeholder: 'A racing heart, a tight throat, tense shoulders…',
      hint: 'The body often reacts first. If you noticed nothing, just go on.',
    },
    behaviour: {
      question: 'What did you do?',
      placeholder: 'What you said, did or avoided',
      hint: 'There is no right answer. Keeping quiet or walking away counts too.',
    },
    restructured: {
      question: 'Go further?',
      hint: 'Three more questions can help you see this thought from another side. Stopping here is fine too.',
    },
    evidenceFor: {
      question: 'What supports this thought?',
      placeholder: 'Things you saw or heard',
      hint: 'Look for facts that someone else could confirm, rather than feelings or guesses.',
    },
    evidenceAgainst: {
      question: 'What does not fit this thought?',
      placeholder: 'Exceptions, other times, details you left out',
      hint: 'If someone you care about thought this, what would you remind them of?',
    },
    alternativeReading: {
      question: 'How else could you see it?',
      placeholder: 'A sentence that takes both sides into account',
      hint: 'It does not need to be positive, only fair and believable to you.',
    },
  },
  wizard: {
    progress: 'Step {{step}} of {{stepCount}}',
    optionalField: '{{field}} · optional',
    yes: 'Yes, go further',
    no: 'No, save now',
    saveChanges: 'Save changes',
    flagDescription: 'Mark it as something you want to talk about.',
    saved: 'Thought log saved',
    saveFailed:
      'This was not saved. Your text is still here. Free up some space on the phone and try again.',
  },
  occurredAt: {
    label: 'When',
    dateTitle: 'Which day was it?',
    timeTitle: 'What time was it?',
    changeDate: 'Change the day: {{day}}',
    changeTime: 'Change the time: {{time}}',
  },
  validation: {
    situation: 'Write a few words about what happened.',
    automaticThought: 'Write the thought that came to you.',
    alternativeReading: 'Write an alternative reading to save these steps.',
    emotions: 'Choose at least one emotion.',
    intensity: 'Choose how strong it was.',
    tooLong: 'This is over {{limit}} characters. Shorten it to go on.',
    inFuture: 'That time has not come yet. Choose an earlier one.',
  },
  dropAnswers: {
    title: 'Save without your last answers?',
    message:
      'You already wrote about the evidence or another reading. Stopping here removes those answers.',
    keep: 'Keep them and go on',
    confirm: 'Remove them and save',
  },
  draft: {
    saved: 'Draft saved on this phone',
    saveFailed:
      'The draft could not be saved. Free up some space on the phone before you close it.',
    resume: 'Continue your draft',
    savedToday: 'Step {{step}}, saved at {{time}}',
    savedEarlier: 'Step {{step}}, saved on {{date}}',
    discard: 'Discard draft',
    discardTitle: 'Discard this draft?',
    discardMessage: 'What you wrote so far will be erased from this phone.',
    discardConfirm: 'Discard',
    discarded: 'Draft discarded',
  },
  list: {
    create: 'New thought log',
    emptyTitle: 'No thought logs yet',
    emptyMessage:
      'When a moment weighs on you, write it down while it is fresh. We will guide you.',
    emptyAction: 'Start a thought log',
    offline: 'You are offline. Older thought logs may be missing until you reconnect.',
    incomplete: 'Some thought logs may be missing, because the list did not load.',
  },
  detail: {
    title: 'Thought log',
    deleteTitle: 'Delete this thought log?',
    deleteMessage: 'It will be removed from your journal for good, for everyone who can read it.',
    deleted: 'Thought log deleted',
    missingTitle: 'This thought log is gone',
    missingMessage: 'It may have been deleted on another phone.',
    missingAction: 'See my thought logs',
  },
};
