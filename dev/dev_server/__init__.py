"""Development entry points of the server, for `npm run dev` and the end-to-end tests."""
