// With two leading slashes, a path would be read as the name of another host.
export const pagePath = location.pathname.replace(/^\/+/, '/');
