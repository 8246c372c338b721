// Phones have Intl.NumberFormat and no Intl.PluralRules. The command-line Hermes has no Intl at all.
globalThis.Intl = {
  NumberFormat: function NumberFormat() {
    return { format: String, resolvedOptions: () => ({ locale: 'en' }) };
  },
};
