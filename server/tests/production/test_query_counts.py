from benchmarks.published_records import READ_URLS, create_student_authorization

MAX_QUERY_COUNT = 6


def count_queries_by_url(client, record_queries):
    headers = create_student_authorization()
    query_counts = {}
    for url in READ_URLS:
        with record_queries() as statements:
            assert client.get(url, headers=headers).status_code == 200, url
        query_counts[url] = len(statements)
    return query_counts


def test_query_counts_do_not_grow_with_university(load_university, client, record_queries):
    load_university(person_count=100)
    small_counts = count_queries_by_url(client, record_queries)
    load_university(person_count=10_000)

    large_counts = count_queries_by_url(client, record_queries)

    assert {url: count for url, count in large_counts.items() if count > small_counts[url]} == {}
    assert {url: count for url, count in large_counts.items() if count > MAX_QUERY_COUNT} == {}
