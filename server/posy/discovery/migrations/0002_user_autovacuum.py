from django.db import migrations

# Until a vacuum, each changed page of accounts_user costs Discover's index-only scan a table
# read. The default settings wait for 20% of the rows to change.
AUTOVACUUM_SETTINGS = {
    "autovacuum_vacuum_threshold": 1000,
    "autovacuum_vacuum_scale_factor": 0,
    "autovacuum_vacuum_insert_threshold": 1000,
    "autovacuum_vacuum_insert_scale_factor": 0,
    # Otherwise a vacuum skips the indexes, and leaves the changed pages marked, below 2% of pages.
    "vacuum_index_cleanup": "on",
}
ASSIGNMENTS = ", ".join(f"{name} = {value}" for name, value in AUTOVACUUM_SETTINGS.items())


class Migration(migrations.Migration):
    dependencies = [("discovery", "0001_initial")]

    operations = [
        migrations.RunSQL(
            f"ALTER TABLE accounts_user SET ({ASSIGNMENTS})",
            f"ALTER TABLE accounts_user RESET ({', '.join(AUTOVACUUM_SETTINGS)})",
        )
    ]
