// These ports differ from those of `npm run dev`, so that both can run at once.
module.exports = {
  API_URL: 'http://127.0.0.1:18080',
  PANEL_URL: 'http://127.0.0.1:18090',
  PREVIEW_URL: 'http://localhost:18082',
};
