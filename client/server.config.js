// Where the phone app finds the company's server. Set it before a release
// build; it must be HTTPS. The web app talks to the server that served it.
export const SERVER_URL = 'https://sales.example.com';
