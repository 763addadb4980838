export const WARNING_SIGNS = `
`;
