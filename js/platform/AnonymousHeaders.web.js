// A browser does not let a page replace its User-Agent.
export const anonymousHeaders = {'Accept-Language': '*'};
