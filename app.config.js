module.exports = ({ config }) => {
  const apiBaseUrl = process.env.API_BASE_URL;
  if (!apiBaseUrl) {
    throw new Error('Set API_BASE_URL to the address of the Rigway server.');
  }
  return { ...config, extra: { apiBaseUrl } };
};
