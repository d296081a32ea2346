export const clientDetail = {
  linkedSince: 'Linked since {{date}} · read-only',
  linkPeriod: 'Linked from {{firstDate}} to {{lastDate}}',
  readOnly: '{{name}} · read-only',
  tabs: { summary: 'Summary', calendar: 'Calendar', entries: 'Entries' },
  summary: {
    title: 'Last {{dayCount}} days',
    period: 'Period',
    periodOption: '{{dayCount}} days',
    range: '{{firstDate}} to {{lastDate}}',
    noCheckIns: 'No check-ins in these days.',
    thoughtLogs: 'Thought logs',
    noThoughtLogs: 'No thought logs in these days.',
    notes: 'Check-in notes',
    emptyTitle: 'No entries in these days',
    emptyMessage: 'Anything written earlier is in Calendar and Entries.',
    showEntries: 'See all entries',
  },
  entries: {
    emptyTitle: 'No entries yet',
    emptyMessage: 'Check-ins and thought logs show here as soon as the client saves them.',
    incomplete: 'The earlier entries did not load.',
    end: 'This is the first entry of the journal.',
  },
  stale: 'This could not be updated, so the latest entries may be missing.',
  awaitingConsent: {
    title: 'Awaiting consent',
    message: 'Nothing is recorded until the client reads and accepts the consent in the app.',
    newVersion:
      'The consent was updated. You can read the earlier entries, and new ones come once the client accepts it.',
  },
  ended: {
    title: 'This journal is no longer available',
    message:
      'Access stopped when the link ended. The journal stays with the client, who can share it again through a new invitation.',
  },
  missing: {
    title: 'This client is not in your list',
    message: 'The account may have been deleted, along with its journal.',
  },
  backToClients: 'Back to clients',
  deletedLog: {
    title: 'This thought log is gone',
    message: 'The client deleted it from the journal.',
    action: 'Back to the journal',
  },
};
